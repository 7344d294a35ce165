/** "Havnehuset 102", for a stay, a case or a row of a list, with as much of it as is known. */
export const placeName = ({ propertyName, roomLabel }) => [propertyName, roomLabel].filter(Boolean).join(' ');

/** The same, for the room itself. */
export const nameOfRoom = ({ propertyName, label }) => placeName({ propertyName, roomLabel: label });

/** "Defect · Havnehuset 102", from those of the parts that are there. */
export const dotted = (parts) => parts.filter(Boolean).join(' · ');
