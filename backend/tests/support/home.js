import { addLeavingCrew } from './moveOuts.js';

export const FACTS = {
  address: 'Havnegade 14, 6700 Esbjerg',
  wayIn: 'Use the green door in the courtyard. Your room is on the first floor, to the left.',
  wayInTranslations: {
    pl: 'Wejdź zielonymi drzwiami od podwórza. Pokój jest na pierwszym piętrze, po lewej.',
  },
  entranceCode: '7351#',
  wifiName: 'Havnehuset',
  wifiPassword: 'blue-harbour-88',
};

/** A crew in a house with `FACTS`, a checklist and the door code 482916. The stay runs from day `from` to day `to`. */
export async function addHousedCrew(server, from = -20, to = 10) {
  const crew = await addLeavingCrew(server, { start: server.day(from), end: server.day(to) });
  await server.staff.patch(`/properties/${crew.room.propertyId}/facts`, FACTS);
  return crew;
}

export const addHouseRules = (server, { propertyId }) =>
  server.staff.post('/documents', {
    propertyId,
    title: 'House rules',
    language: 'en',
    bodyMarkdown: 'Quiet after ten.',
  });

/** The first stay on a resident's Home. */
export const stayOf = async (resident) => (await resident.get('/home')).stays[0];
