// Runs an operator command on the emulators: `npm run local -- moderate list`.
import './stack/localServer';
import { PROJECT_ID } from './ports';

process.env.SALUSALO_PROJECT_ID = PROJECT_ID;
const [command] = process.argv.splice(2, 1);
void import(`../scripts/${command}.ts`);
