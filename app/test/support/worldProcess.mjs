// Jest cannot load the server's modules, so the world runs here and answers calls by message.
import { startWorld } from '../../../e2e/support/world.js';

let world;

async function start() {
  world = await startWorld();
  return world.url;
}

process.on('message', async ({ id, name, args }) => {
  try {
    process.send({ id, result: await (name === 'start' ? start() : world[name](...args)) });
  } catch (error) {
    process.send({ id, error: error.message });
  }
});
process.on('disconnect', () => process.exit());
