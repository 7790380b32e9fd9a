/** `npm run dev`: the real server, a mail catcher and the app in a browser, until Ctrl-C. */
import { ensureDictionary } from '../tools/dictionary/ensureDictionary';
import { runApi } from './backend/api';
import { describeMail, startMailCatcher } from './backend/mailCatcher';
import { chooseModel } from './backend/model';
import { ensureDatabase } from './backend/postgres';
import { runMetro, warmUp } from './bundler/metro';
import { readPorts } from './ports';
import { prepareTestLogin } from './seed/testLogin';
import { reportFailure } from './setupError';
import { waitUntilUp } from './waitUntilUp';

async function main(): Promise<void> {
  const databaseUrl = await ensureDatabase('surayomi_dev');
  const ports = await readPorts();
  const apiUrl = `http://127.0.0.1:${ports.api}`;
  const previewUrl = `http://localhost:${ports.preview}`;
  await ensureDictionary();

  const inbox = await startMailCatcher({
    smtpPort: ports.smtp,
    httpPort: ports.inbox,
    onMail: mail => console.log(`\n${describeMail(mail)}`),
  });
  const model = await chooseModel();
  const children = [
    runApi({ ports, databaseUrl, smtpUrl: inbox.smtpUrl, modelEnv: model.env }),
    runMetro(['start', '--web', '--localhost', '--port', `${ports.preview}`], {
      EXPO_PUBLIC_SERVER_URL: apiUrl,
    }),
  ];
  for (const child of children) {
    child.once('exit', exitCode => process.exit(exitCode));
  }

  const [login] = await Promise.all([
    waitUntilUp(`${apiUrl}/health`).then(() => prepareTestLogin(apiUrl)),
    warmUp(previewUrl),
  ]);
  console.log(`
Surayomi is ready. Ctrl-C stops it.

  App         ${previewUrl}
  Test login  ${login}
  API         ${apiUrl}
  Mail        ${inbox.url}
  AI          ${model.description}
`);
}

for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
  process.once(signal, () => process.exit());
}

main().catch(error => {
  reportFailure(error);
  process.exit(1);
});
