import { parseCoordinates } from "@/lib/venue-form/coordinates-text";

it.each([
  "https://www.google.com/maps/place/U+Sudu/@50.09,14.41,17z/data=!3m1!4b1!8m2!3d50.0857!4d14.421!16s",
  "https://www.google.cz/maps/@50.0857,14.421,19z?entry=ttu",
  "https://www.google.com/maps/search/?api=1&query=50.0857%2C14.421",
  "https://www.google.com/maps/search/50.0857,+14.421?entry=tts",
  "U Sudu https://maps.google.com/?q=50.0857,14.421",
  "https://maps.apple.com/?address=Dlouh%C3%A1%201&ll=50.0857,14.421&q=U%20Sudu",
  "https://maps.apple.com/place?coordinate=50.0857%2C14.421&name=U+Sudu",
  "https://mapy.cz/zakladni?x=14.4210000&y=50.0857000&z=19",
  "https://mapy.com/cs/zakladni?source=coor&id=14.421%2C50.0857&x=14.41&y=50.09&z=16",
  "https://mapy.com/cs/zakladni?q=50.0857N%2C%2014.421E&x=14.41&y=50.09",
  "https://mapy.com/fnc/v1/showmap?center=14.421,50.0857&zoom=17",
  "geo:50.0857,14.421",
  `50°05'08.52"N 14°25'15.6"E`,
])("reads the position in %s", (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 50.0857, lng: 14.421 });
});

it.each([
  "https://maps.app.goo.gl/Xy12AbC",
  "https://mapy.com/s/nubekojero",
  "https://maps.apple.com/?q=wine&sll=50.0857,14.421",
])("finds no position in %s", (text) => {
  expect(parseCoordinates(text)).toBeUndefined();
});
