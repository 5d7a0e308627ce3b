import supertest from 'supertest';

import {
  createAnalysisRequest,
  TIMESTAMP,
} from '@bhunadi/server/test/support/requests';

export const EMAIL = 'asha@example.com';
export const OTHER_EMAIL = 'ravi@example.com';

/** mails is the array to which the server's mailer appends. */
export const createApiClient = (url, mails) => {
  const http = supertest(url);

  const getLatestCode = () => mails.at(-1).text.match(/^\d{6}$/m)[0];

  const requestCode = (properties = {}) =>
    http
      .post('/auth/session')
      .send({email: EMAIL, language: 'en', ...properties});

  const submitCode = (code, properties = {}) =>
    requestCode({code, disclaimerAcceptedAt: TIMESTAMP, ...properties});

  const createAccountClient = token => {
    const agent = supertest.agent(url).auth(token, {type: 'bearer'});
    return {
      token,
      agent,
      analyseReading: (body = createAnalysisRequest()) =>
        agent.post('/readings/analyse').type('json').send(body),
      listAnalyses: cursor => agent.get('/analyses').query({cursor}),
      deleteReading: id => agent.delete(`/readings/${id}`),
      updateProfile: body => agent.patch('/account/profile').send(body),
      deleteAccount: () => agent.post('/account/deletion'),
      signOut: () => agent.delete('/auth/session'),
    };
  };

  const signIn = async (email = EMAIL) => {
    await requestCode({email}).expect(202);
    const {body} = await submitCode(getLatestCode(), {email}).expect(200);
    return {...createAccountClient(body.token), profile: body.profile};
  };

  return {
    http,
    getLatestCode,
    requestCode,
    submitCode,
    createAccountClient,
    signIn,
  };
};

export const getWrongCode = code => (code === '000000' ? '000001' : '000000');

export const sendConcurrently = (requestCount, sendRequest) =>
  Promise.all(
    Array.from({length: requestCount}, (_, index) => sendRequest(index)),
  );

export const countStatus = (responses, status) =>
  responses.filter(response => response.status === status).length;

export const expectApiError = (response, status, code) =>
  expect({status: response.status, body: response.body}).toEqual({
    status,
    body: {error: {code, message: expect.any(String)}},
  });
