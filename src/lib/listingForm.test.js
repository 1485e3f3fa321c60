import { formatListingFields, validateListing } from './listingForm';

const validateFields = (fields) =>
  validateListing({ ...formatListingFields(), address: '9 Elm St', ...fields }, [{ id: 'photo' }]);

test.each([
  ['beds', '3 beds', 3],
  ['beds', '4BR', 4],
  ['beds', 'Studio', 0],
  ['baths', '2.5 ba', 2.5],
  ['baths', '2,5', 2.5],
  ['baths', '2½', 2.5],
  ['baths', '1 3/4 baths', 1.75],
  ['areaSqft', '3,120 sq. ft.', 3120],
  ['areaSqft', '3120sf', 3120],
  ['areaSqft', '3 120 ft²', 3120],
  ['areaSqft', '1.8k', 1800],
  ['areaSqft', '1840.6', 1841],
  ['address', '  9 Elm St\n', '9 Elm St'],
  ['description', 'Bright.\r\n\r\nQuiet. ', 'Bright.\n\nQuiet.'],
])('reads %s %j as %j', (name, text, expected) => {
  expect(validateFields({ [name]: text })).toMatchObject({ values: { [name]: expected }, errors: {} });
});

test.each([
  ['beds', '3-4', 'Enter a number, like 3.'],
  ['beds', '101', 'Enter at most 100.'],
  ['baths', '21/2', 'Enter a number, like 2.5.'],
  ['areaSqft', '3.120', 'This could mean two sizes. Write it in full, like 1,840.'],
  ['areaSqft', '120 m²', 'Enter the area in square feet.'],
  ['areaSqft', '10,000,001', 'Enter at most 10,000,000.'],
  ['address', ' ', 'Enter the address.'],
])('refuses %s %j', (name, text, expectedError) => {
  expect(validateFields({ [name]: text }).errors).toEqual({ [name]: expectedError });
});

test('omits empty optional fields', () => {
  expect(validateFields({ price: ' ' }).values).toStrictEqual({ address: '9 Elm St' });
});

test('parses the fields of a listing back to its values', () => {
  const listing = { address: '9 Elm St', price: 72_900_050, beds: 0, baths: 1.75, areaSqft: 1840, listedBy: 'Ana' };

  expect(validateFields(formatListingFields(listing)).values).toEqual(listing);
});
