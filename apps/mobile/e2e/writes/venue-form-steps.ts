import { fillField, pressControl } from "../screenshots/steps";

export function fillVenueForm(name: string) {
  return [
    fillField("claim.contact.name", name),
    fillField("claim.contact.address", "Kozí 3, Olomouc"),
    pressControl("claim.location.search"),
    fillField(/./, "olomouc", "searchbox"),
    pressControl(/^Olomouc/),
    fillField("claim.location.coordinates", "49.57, 17.28"),
  ];
}
