import { indexQuestions } from '../src/lib/answers';

export const indexById = (records) => new Map(records.map((record) => [record.id, record]));

/** Turns lists of records into the `records` of createLeadContext and buildExportCsv. */
export function buildLeadRecords({
  listings = [],
  openHouses = [],
  questionSets = [],
  archivedQuestions = [],
  emailMessages = [],
}) {
  return {
    listings: indexById(listings),
    openHouses: indexById(openHouses),
    questionSets: indexById(questionSets),
    questions: indexQuestions(indexById(questionSets), indexById(archivedQuestions)),
    emailMessages: indexById(emailMessages),
  };
}
