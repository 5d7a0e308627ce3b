import {OTHER_EMAIL} from '@bhunadi/server/test/support/apiClient';
import {setUpTestServer} from '@bhunadi/server/test/support/testServer';

const server = setUpTestServer();

test.each([
  {displayName: 'आशा पाटील'},
  {displayName: "D'Souza; --"},
  {role: 'consultant'},
  {language: 'ta'},
  {},
])('the update %j changes only its properties', async update => {
  const account = await server.signIn();
  await account.updateProfile(update).expect(200);

  expect((await account.updateProfile({})).body).toEqual({
    ...account.profile,
    ...update,
  });
});

test('an update cannot change the email address', async () => {
  const account = await server.signIn();
  const {body} = await account.updateProfile({email: OTHER_EMAIL});
  expect(body).toEqual(account.profile);
});

test('an update leaves other accounts unchanged', async () => {
  const account = await server.signIn();
  const otherAccount = await server.signIn(OTHER_EMAIL);
  await account.updateProfile({role: 'consultant'});

  expect((await otherAccount.updateProfile({})).body.role).toBe('farmer');
});

test.each([
  ['displayName', ' '],
  ['displayName', null],
  ['role', 'admin'],
  ['language', 'fr'],
])('a %s of %j is rejected by name', async (name, value) => {
  const account = await server.signIn();
  await account.updateProfile({[name]: value}).expect(400, new RegExp(name));
});
