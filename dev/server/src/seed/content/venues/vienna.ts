import { HOURS } from "./opening-hours";
import type { CityProfile } from "./venue-profile";

export const VIENNA: CityProfile = {
  country: "AT",
  language: "en",
  phonePrefix: "+43199900",
  glassMl: 125,
  venues: [
    {
      name: "Zum Stillen Achterl",
      address: "Bäckerstraße 14, 1010 Wien",
      coordinates: [48.209, 16.377],
      description:
        "A baroque cellar two floors below the old town. Mature Wachau whites and Burgenland reds, poured by the Achterl.",
      hours: HOURS.evening,
      coverName: "cellar-midnight",
      wineList: { wineCount: 34, focus: ["AT", "premium"], priceFactor: 1.15 },
      feedback: { ratingCount: 16, meanStars: 4.7 },
    },
    {
      name: "Rebe & Rauch",
      address: "Spittelberggasse 8, 1070 Wien",
      coordinates: [48.2033, 16.355],
      description:
        "Low-intervention wines and house-smoked fish on a cobbled Spittelberg lane, five minutes from the museums.",
      hours: HOURS.closedMonday,
      coverName: "street-ochre",
      wineList: { wineCount: 20, focus: ["AT", "orange"], priceFactor: 1.05 },
      feedback: { ratingCount: 11, meanStars: 4.4 },
    },
    {
      name: "Marktglas",
      address: "Leopoldsgasse 31, 1020 Wien",
      coordinates: [48.2185, 16.3775],
      description:
        "A counter and six tables beside the Karmelitermarkt. We cook what the stalls have and pour from both sides of the Moravian border.",
      hours: HOURS.split,
      coverName: "still-life-midnight",
      wineList: { wineCount: 16, focus: ["AT", "CZ"], priceFactor: 1 },
      feedback: { ratingCount: 7, meanStars: 4.2 },
    },
    {
      name: "Laube am Nussberg",
      address: "Kahlenberger Straße 120, 1190 Wien",
      coordinates: [48.2625, 16.349],
      description:
        "A garden among the vines with the Danube below. Take tram D to the last stop and walk uphill for twenty minutes.",
      hours: HOURS.longWeekend,
      coverName: "terrace-burgundy",
      wineList: { wineCount: 14, focus: ["AT", "white"], priceFactor: 0.95 },
      feedback: { ratingCount: 13, meanStars: 4.6 },
    },
    {
      name: "Nachtlese",
      address: "Schleifmühlgasse 13, 1040 Wien",
      coordinates: [48.1968, 16.3645],
      description:
        "Where the Naschmarkt's cooks go after service. Grower Champagne, Burgundy and toasted sandwiches until very late.",
      hours: HOURS.overnight,
      coverName: "bar-burgundy",
      wineList: { wineCount: 25, focus: ["FR", "sparkling"], priceFactor: 1.15 },
      feedback: { ratingCount: 9, meanStars: 4.1 },
    },
  ],
};
