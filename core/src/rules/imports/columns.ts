import {
  IMPORT_FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportColumn,
  type ImportField,
} from '../../contract/imports';
import { invalid } from '../../errors';
import { matchKey } from '../text';

/** Each list is in order of preference, for a file that has several headers of one field. */
// prettier-ignore
export const HEADER_ALIASES: Record<ImportField, string[]> = {
  email: [
    'email', 'email address', 'primary email', 'personal email', 'candidate email', 'contact email', 'work email',
    'email 1', 'email 1 value', 'mail', 'email adresse', 'emailadres', 'adresse email', 'courriel', 'correo',
    'correo electrónico',
  ],
  display_name: [
    'full name', 'name', 'display name', 'candidate name', 'employee name', 'worker name', 'contact name',
    'candidate', 'employee', 'worker', 'person', 'nome completo', 'nombre completo', 'nom complet', 'nome', 'nombre',
    'nom', 'naam',
  ],
  first_name: ['first name', 'given name', 'given names', 'forename', 'first', 'vorname', 'prénom', 'voornaam'],
  last_name: [
    'last name', 'surname', 'family name', 'last', 'nachname', 'nom de famille', 'apellido', 'apellidos', 'apelido',
    'sobrenome', 'cognome', 'achternaam',
  ],
  city: [
    'city', 'town', 'town/city', 'city/town', 'home city', 'current city', 'location', 'current location', 'based in',
    'stadt', 'wohnort', 'ort', 'ville', 'ciudad', 'cidade', 'città', 'woonplaats',
  ],
  skills: [
    'skills', 'skill', 'key skills', 'skill set', 'primary skills', 'secondary skills', 'technical skills',
    'competencies', 'competences', 'expertise', 'kenntnisse', 'fähigkeiten', 'habilidades', 'competências',
    'competenze', 'vaardigheden',
  ],
  available_from: [
    'available from', 'available date', 'date available', 'availability date', 'available on', 'availability',
    'available', 'earliest start', 'earliest start date', 'start date', 'verfügbar ab', 'disponibilité',
    'disponibilidad', 'disponibilidade', 'beschikbaar vanaf',
  ],
  headline: ['headline', 'job title', 'current title', 'occupation', 'profession', 'position', 'trade', 'role'],
  hours_per_week: ['hours per week', 'weekly hours', 'hours a week', 'hours/week'],
  remote_ok: ['remote', 'remote ok', 'remote work', 'open to remote'],
};

/** Ignores case, accents, punctuation, a note in parentheses, and the number in "Skill 2". */
function normalizeHeader(header: string): string {
  return matchKey(header)
    .replace(/\([^()]*\)|[^\p{L}\d]/gu, '')
    .replace(/^(skills?)\d+$/, '$1');
}

/** Returns the field of each of `headers`, or null. Only `skills` can have several columns. */
export function detectFields(headers: string[]): (ImportField | null)[] {
  const headerKeys = headers.map(normalizeHeader);
  const fields: (ImportField | null)[] = headers.map(() => null);
  for (const field of IMPORT_FIELDS) {
    const columnIndexes = HEADER_ALIASES[field]
      .map(normalizeHeader)
      .flatMap((aliasKey) => [...headerKeys.keys()].filter((index) => headerKeys[index] === aliasKey));
    for (const index of field === 'skills' ? columnIndexes : columnIndexes.slice(0, 1)) fields[index] = field;
  }

  // In "Name, Surname" or "Vorname, Name", the generic header holds the other part of the name.
  const hasFirstName = fields.includes('first_name');
  if (hasFirstName === fields.includes('last_name')) return fields;
  const missingPart = hasFirstName ? 'last_name' : 'first_name';
  const genericIndex = headerKeys.findIndex((key) => /^(name|nome?|nombre|naam)$/.test(key));
  if (fields[genericIndex] === 'display_name') fields[genericIndex] = missingPart;
  return fields;
}

export function remapColumns(columns: ImportColumn[], fields: (ImportField | null)[]): ImportColumn[] {
  if (fields.length !== columns.length)
    throw invalid(`Say what each of the ${columns.length} columns holds.`, 'column_fields');
  const duplicate = fields.find(
    (field, index) => field && field !== 'skills' && fields.indexOf(field) < index,
  );
  if (duplicate)
    throw invalid(`Only one column can be “${IMPORT_FIELD_LABELS[duplicate]}”.`, 'column_fields');
  return columns.map((column, index) => ({ ...column, field: fields[index] ?? null }));
}
