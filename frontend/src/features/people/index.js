export { ContactDetailsDialog, ContactFields, editInputFor } from './components/ContactDetails';
export { PersonStays } from './components/PersonStays';
