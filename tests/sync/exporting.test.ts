import { exportMarkdown, exportNotebook } from '@notebook/client';
import { expect } from 'vitest';
import { twoDeviceStories } from './support/story';

const story = twoDeviceStories();

story('both exports say when the first download has not finished', async ({ world }) => {
  const laptop = world.addDevice('laptop');
  laptop.goOffline();
  const { app } = await laptop.launch();
  app.notes.create({ title: 'Written here', body: 'x' });
  const exportBoth = () =>
    world.clock.until(Promise.all([exportMarkdown(app), exportNotebook(app, null)]));

  expect(await exportBoth()).toMatchObject([{ count: 1, isPartial: true }, { isPartial: true }]);
  const chosen = await world.clock.until(exportMarkdown(app, app.notebook.notes));
  expect(chosen.isPartial).toBe(false);

  laptop.goOnline();
  expect(await exportBoth()).toMatchObject([{ count: 2, isPartial: false }, { isPartial: false }]);
});
