import { onRequest } from 'firebase-functions/https';
import { FUNCTIONS_REGION } from '../../../../domain/calls/region';
import { answerLink } from './answerLink';
import { linkSettingsSchema } from './settings';

/** The host of every shared link. It never touches the database. */
export const links = onRequest(
  { region: FUNCTIONS_REGION, invoker: 'public', maxInstances: 10 },
  async (request, response) => {
    const { status, headers, body } = await answerLink(
      { method: request.method, path: request.path, languages: request.acceptsLanguages() },
      linkSettingsSchema.parse(process.env),
    );
    response.status(status).set(headers).send(body);
  },
);
