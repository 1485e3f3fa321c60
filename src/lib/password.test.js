import { ratePassword } from './password';

test.each([
  ['abc', 'weak', false],
  ['x7#Qp!z', 'weak', false],
  ['Password1!', 'weak', false],
  ['aaaaaaaaaaaaaaaa', 'weak', false],
  ['x7#Qp!zk', 'fair', true],
  ['Tr4ck-Leads!', 'strong', true],
])('rates %s as %s', (password, strength, isAcceptable) => {
  expect(ratePassword(password)).toMatchObject({ strength, isAcceptable });
});

test('rejects a password made of the email', () => {
  const email = 'dana@larkspur.example';

  expect(ratePassword(email, { email })).toMatchObject({ isAcceptable: false, hint: 'Leave out your name and email.' });
});

test('measures the upper limit in bytes', () => {
  const password = 'Tr4ck-Leads!'.padEnd(42, 'é');

  expect(ratePassword(password).isAcceptable).toBe(true);
  expect(ratePassword(`${password}x`)).toMatchObject({ strength: 'tooLong', isAcceptable: false });
});
