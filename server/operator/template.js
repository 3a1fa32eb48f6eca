import { catalogueOf, LANGUAGES } from '../../domain/language.js';
import { PORT_IDS } from '../../domain/routes.js';

const templatePort = (id) => `  ${id}:
    terminal:
    address:
    hours:
    closed:
    phone:`;
const portNames = PORT_IDS.map((id) => `${id} is ${catalogueOf('en').ports[id]}`).join(', ');
const templateLists = LANGUAGES.map((language) => `  ${language}:\n    -`).join('\n');

export const TEMPLATE = `# Your details, as customers see them. Fill in what you want shown and leave the rest empty.
# Put "quotes" around a text that has a colon or a #. Load it with: seberang operator load FILE

# The name is also in the privacy notice and in every mail.
name:
phone:
email:

# Where to go: ${portNames}.
# "closed" lists the weekdays and dates on which a port is shut, like [Sat, Sun, 2027-02-08].
ports:
${PORT_IDS.map(templatePort).join('\n')}

# What to bring to the drop-off, one thing after each "- ", in each language.
dropoff:
${templateLists}

# What to bring to the collection.
collection:
${templateLists}
`;
