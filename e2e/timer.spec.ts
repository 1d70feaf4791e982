import { expect, test, type Page } from '@playwright/test';

import { firstRun, lockUntil, setVisibility, shown } from './helpers/app';

const BEGIN_AT = new Date('2027-01-06T12:00:00+01:00').getTime();
const after = (seconds: number) => BEGIN_AT + seconds * 1000;

/** Opens the setup with the page's clock standing just before Begin. */
async function openSetup(page: Page, activity: string) {
  await firstRun(page, { at: '2027-01-06T11:50:00+01:00' });
  await shown(page, `start-${activity}`).click();
}

async function begin(page: Page) {
  await expect(shown(page, 'timer-begin')).toBeVisible();
  await page.clock.pauseAt(BEGIN_AT);
  await shown(page, 'timer-begin').click();
  await expect(shown(page, 'timer-elapsed')).toHaveText('0:00');
}

async function finish(page: Page) {
  await shown(page, 'timer-finish').click();
  await page.clock.resume();
}

/** Listens to what the page sends to the speakers, and notes each sound that it schedules. */
async function listen(page: Page) {
  await page.addInitScript(() => {
    const audio = { scheduled: [] as number[], onsets: [] as number[] };
    Object.assign(window, { audio });
    const { start } = AudioBufferSourceNode.prototype;
    AudioBufferSourceNode.prototype.start = function (when = 0) {
      audio.scheduled.push(Math.round(when - this.context.currentTime));
      const ear = this.context.createAnalyser();
      const samples = new Float32Array(ear.fftSize);
      this.connect(ear);
      const poll = setInterval(() => {
        ear.getFloatTimeDomainData(samples);
        if (!samples.some((sample) => Math.abs(sample) > 0.01)) return;
        audio.onsets.push(Date.now());
        clearInterval(poll);
      }, 20);
      start.call(this, when);
    };
  });
  return () => page.evaluate(() => (window as any).audio);
}

test('acceptance check 2: a 2:00 ice bath has cues at 1:00 and 2:00, keeps time while locked, and is saved', async ({
  page,
}) => {
  const audio = await listen(page);
  await openSetup(page, 'ice_bath');
  await shown(page, 'target-120').click();
  await begin(page);
  await expect
    .poll(async () => (await audio()).scheduled)
    .toEqual(expect.arrayContaining([60, 120]));

  await lockUntil(page, after(150));
  await expect(shown(page, 'timer-elapsed')).toHaveText('2:30');
  await expect(shown(page, 'timer-times-up')).toContainText('Get out now');

  await finish(page);
  await expect(shown(page, 'field-duration')).toHaveValue('2:30');
  await shown(page, 'session-save').click();
  await expect(shown(page, 'cold-minutes')).toHaveText('2/11');
  await expect(page).toHaveURL('/');
  await page.reload();
  await expect(shown(page, 'cold-minutes')).toHaveText('2/11');
  await expect(shown(page, 'streak-count')).toHaveText('1');
  await expect(shown(page, 'run-banner')).toHaveCount(0);
});

test('acceptance check 5: a first nature swim cannot begin until the box is ticked', async ({
  page,
}) => {
  await openSetup(page, 'nature_swim');
  await expect(shown(page, 'safety-continue')).toBeDisabled();

  await page.goto('/timer?activity=nature_swim');
  await expect(shown(page, 'safety-continue')).toBeDisabled();
  await expect(shown(page, 'timer-begin')).toHaveCount(0);

  await shown(page, 'safety-check').click();
  await shown(page, 'safety-continue').click();
  await begin(page);
  await expect(shown(page, 'timer-phase')).toHaveText('Nature swim');
});

test('a run survives a reload, running, paused and unsaved', async ({ page }) => {
  await openSetup(page, 'sauna');
  await begin(page);
  await page.clock.setSystemTime(after(90));
  await page.clock.resume();
  await page.reload();
  await expect(shown(page, 'timer-elapsed')).toHaveText(/^1:[3-5]\d$/);

  await shown(page, 'timer-pause').click();
  await expect(shown(page, 'timer-resume')).toBeVisible();
  const pausedAt = await shown(page, 'timer-elapsed').innerText();
  await page.clock.setSystemTime(after(900));
  await page.goto('/');
  await expect(shown(page, 'run-banner-clock')).toHaveText(pausedAt);

  await shown(page, 'run-banner').click();
  await shown(page, 'timer-finish').click();
  await expect(shown(page, 'field-duration')).toHaveValue(pausedAt);
  await page.reload();
  await expect(shown(page, 'field-duration')).toHaveValue(pausedAt);
});

test('contrast moves through its rounds while locked, and saves what was done', async ({
  page,
}) => {
  await openSetup(page, 'contrast');
  await shown(page, 'setup-rounds-minus').click();
  await expect(shown(page, 'contrast-total')).toContainText('22:00 in all');
  await begin(page);

  await lockUntil(page, after(610));
  await expect(shown(page, 'timer-phase')).toHaveText(/Round 1 of 2\s*Cold/);
  await lockUntil(page, after(1320));
  await expect(shown(page, 'timer-phase')).toHaveText(/Round 2 of 2\s*Cold/);

  await finish(page);
  await shown(page, 'session-save').click();
  await expect(shown(page, 'heat-minutes')).toHaveText('20/57');
  await expect(shown(page, 'cold-minutes')).toHaveText('2/11');
});

test('a late Finish asks when you got out, with the target chosen', async ({ page }) => {
  await openSetup(page, 'ice_bath');
  await shown(page, 'target-120').click();
  await begin(page);
  await lockUntil(page, after(2400));
  await finish(page);

  await expect(shown(page, 'late-finish')).toContainText('40:00');
  await expect(shown(page, 'late-target')).toBeChecked();
  await shown(page, 'late-continue').click();
  await expect(shown(page, 'field-duration')).toHaveValue('2:00');
  await shown(page, 'session-save').click();
  await expect(shown(page, 'cold-minutes')).toHaveText('2/11');
});

test('the splash guard ignores a tap, and yields to a hold or the keyboard', async ({ page }) => {
  await firstRun(page);
  await shown(page, 'start-sauna').click();
  await shown(page, 'timer-begin').click();
  await shown(page, 'timer-guard').click();
  await shown(page, 'timer-unlock').click({ delay: 200 });
  await expect(shown(page, 'timer-finish')).toHaveCount(0);

  // The hold ends above Finish, which must not take the release as a press.
  await shown(page, 'timer-unlock').hover({ position: { x: 280, y: 40 } });
  await page.mouse.down();
  await expect(shown(page, 'timer-finish')).toBeVisible();
  await page.mouse.up();

  await shown(page, 'timer-guard').click();
  await shown(page, 'timer-unlock').press('Enter');
  await expect(shown(page, 'timer-pause')).toBeVisible();
});

test('on the real clock with the tab hidden, sound starts at both cue times', async ({ page }) => {
  const audio = await listen(page);
  await firstRun(page);
  await shown(page, 'start-cold_shower').click();
  await shown(page, 'target-15').click();
  await shown(page, 'timer-target-minus').click();
  await page.evaluate(() =>
    addEventListener('click', () => ((window as any).audio.begunAt = Date.now()), true),
  );
  await shown(page, 'timer-begin').click();
  await expect(shown(page, 'timer-running')).toContainText('Target 0:10');
  await setVisibility(page, 'hidden');

  await expect.poll(async () => (await audio()).onsets.length, { timeout: 20_000 }).toBe(2);
  const { onsets, begunAt } = await audio();
  expect(Math.abs(onsets[0] - begunAt - 5000)).toBeLessThan(1000);
  expect(Math.abs(onsets[1] - begunAt - 10_000)).toBeLessThan(1000);
});

test('on the smallest phone, the cue warning and the whole face show in every state', async ({
  page,
}) => {
  const expectNothingHidden = async () => {
    for (const id of ['timer-phase', 'timer-stage-clock', 'timer-elapsed', 'cue-problem-browser']) {
      await expect(shown(page, id)).toBeInViewport({ ratio: 1 });
    }
  };
  await page.setViewportSize({ width: 320, height: 568 });
  await openSetup(page, 'contrast');
  await begin(page);
  await page.clock.resume();
  await expectNothingHidden();

  await shown(page, 'timer-pause').click();
  await expect(shown(page, 'timer-paused')).toBeVisible();
  await expectNothingHidden();

  await shown(page, 'timer-resume').click();
  await expect(shown(page, 'timer-pause')).toBeVisible();
  await lockUntil(page, after(2000));
  await expect(shown(page, 'timer-times-up')).toBeVisible();
  await expectNothingHidden();
});
