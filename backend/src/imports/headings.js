import { fold } from '@tenant-housing/common/text/fold';

// What people call each column, in the six languages, folded and without the filler words below.
const HEADINGS = {
  name: `name, names, full name, person, employee, worker, colleague, resident, occupant, tenant, guest,
    employee name, worker name, resident name, occupant name, tenant name, guest name, first last name,
    first name last name, first name surname, name surname, navn, fulde navn, fuldt navn, medarbejder,
    medarbejdernavn, beboer, lejer, fornavn efternavn, for efternavn, vollstandiger name, mitarbeiter,
    mitarbeitername, bewohner, mieter, vor nachname, vorname nachname, nome, nome completo, nome cognome,
    nominativo, dipendente, residente, inquilino, ospite, imie nazwisko, pracownik, osoba, mieszkaniec, najemca,
    nume, nume complet, prenume nume, angajat, locatar, chirias`,
  surnameFirst: `last name first name, last first, surname name, surname first name, efternavn fornavn,
    nachname vorname, name vorname, cognome nome, nazwisko imie, nume prenume, numele prenumele`,
  firstName: `first name, firstname, first, given name, given names, forename, fornavn, fornavne, vorname,
    imie, imiona, prenume, prenumele`,
  middleName: 'middle name, mellemnavn, zweiter vorname, secondo nome, drugie imie',
  lastName: `last name, lastname, last, surname, family name, efternavn, nachname, familienname, zuname,
    cognome, nazwisko, nume familie, numele`,
  email: `email, mail, emails, emailaddress, emailadresse, mailadresse, epost, posta elettronica,
    poczta, poczta elektroniczna, mailowy, emailowy, posta electronica`,
  phone: `phone, telephone, tel, mobile, mobile phone, cell, cell phone, cellphone, mob, telefon, telefonnummer,
    telefonnr, tlf, mobil, mobilnummer, mobilnr, mobiltelefon, handy, handynummer, rufnummer, telefono, cellulare,
    telefonu, komorka, telefon komorkowy, tel kom, telefon mobil`,
  project: `project, project name, project code, project id, projekt, projektnavn, projektnummer, projektnr, sag,
    sagsnummer, sagsnr, projektname, bauvorhaben, progetto, commessa, projektu, nazwa projektu, proiect, proiectul`,
  language: 'language, lang, locale, sprog, sprache, lingua, jezyk, limba',
  start: `start, starts, from, begin, arrival, arrives, arriving, check in, checkin, move in, first night, in,
    fra, startdato, ankomst, ankomstdato, indflytning, indflytningsdato, von, ab, vom, beginn, startdatum,
    anreise, anreisedatum, anreisetag, ankunft, einzug, einzugsdatum, mietbeginn, dal, da, inizio, arrivo,
    ingresso, od, poczatek, przyjazd, przyjazdu, rozpoczecia, zameldowanie, zameldowania, de la, din, inceput,
    inceperii, sosire, sosirii`,
  end: `end, ends, to, until, till, departure, departs, leaving, leaves, check out, checkout, move out,
    last night, out, til, slut, slutdato, afrejse, afrejsedato, udflytning, udflytningsdato, fraflytning,
    fraflytningsdato, bis, ende, enddatum, abreise, abreisedatum, abreisetag, auszug, auszugsdatum, mietende,
    al, a, fino al, fine, partenza, uscita, do, koniec, wyjazd, wyjazdu, zakonczenia, wymeldowanie,
    wymeldowania, pana la, pana, sfarsit, plecare, plecarii`,
  period: `period, dates, stay, from to, periode, ophold, fra til, zeitraum, aufenthalt, von bis, periodo,
    soggiorno, dal al, okres, termin, pobyt, od do, perioada, sedere`,
  property: `property, property name, building, house, ejendom, bygning, hus, objekt, gebaude, haus, unterkunft,
    struttura, edificio, immobile, budynek, obiekt, nieruchomosc, cladire, cladirea, imobil, proprietate`,
  city: 'city, town, by, stadt, ort, citta, comune, miasto, miejscowosc, oras, orasul, localitate',
  room: `room, room name, room label, label, unit, vaerelse, vaerelsesnummer, vaerelsesnr, rum, zimmer,
    zimmernummer, zimmernr, raum, camera, stanza, pokoj, pokoju, camerei`,
  doorCode: `door code, doorcode, code, pin, pin code, key code, access code, lock code, dorkode, kode,
    turcode, tuercode, zugangscode, codice porta, codice, kod do drzwi, kod drzwi, kod, codul usii, cod usa,
    cod acces, cod`,
  company: `company, company name, contract company, employer, customer, client, firma, firmanavn, virksomhed,
    kunde, unternehmen, firmenname, azienda, ditta, societa, nazwa firmy, companie, compania`,
};

const FILLERS = new Set(
  `date day dato dag datum data of the and og und e i si di no nr num number numer numero numar nummer address
  adresse adres adresa indirizzo preferred work`.split(/\s+/),
);

// Fillers in "start of stay" and "data de sosire", but headings or parts of one in "Stay" and "de la".
const QUALIFIERS = new Set(
  'de stay ophold aufenthalt soggiorno pobytu sederii contact private employee dnia'.split(' '),
);

const FIELD_BY_HEADING = new Map(
  Object.entries(HEADINGS).flatMap(([field, headings]) =>
    headings.split(/,\s+/).map((heading) => [heading, field]),
  ),
);

const TOTALS =
  /^(totals?|subtotal|grand total|sum|i alt|ialt|antal|summe|gesamt|totale|razem|suma)\b[^a-z]*($|\d)/;

function wordsOf(heading) {
  const spaced = heading.replace(/(\p{Ll})(\p{Lu})/gu, '$1 $2').replace(/[([].*[)\]]/, '');
  return fold(spaced).match(/[a-z]+/g) ?? [];
}

/** The field that a heading stands for, if any. "Start date (dd.mm.yyyy)" and `start_date` both give `start`. */
export function fieldOfHeading(heading) {
  if (heading.length > 60 || heading.includes('@') || /\d\d/.test(heading)) return undefined;
  const words = wordsOf(heading).filter((word) => !FILLERS.has(word));
  const core = words.filter((word) => !QUALIFIERS.has(word));
  return FIELD_BY_HEADING.get(words.join(' ')) ?? FIELD_BY_HEADING.get(core.join(' '));
}

export const isTotal = (cell) => TOTALS.test(fold(cell));
