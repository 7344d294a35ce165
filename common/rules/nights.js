/** What nights can be added up by. */
export const NIGHTS_TABLES = ['project', 'person', 'property'];

/** Every night under contract is one of the three. Nights away are among the booked. */
export const allNights = ({ booked, blocked, empty }) => booked + blocked + empty;
