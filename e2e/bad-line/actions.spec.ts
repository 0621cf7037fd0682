import { expect, test } from '../support/app';
import { ACTIONS } from './actions';

const TROUBLE = /no connection/i;

for (const [name, action] of Object.entries(ACTIONS)) {
  const { call, given, act, again = act, retry = again, shown, late = shown, done, stays } = action;

  test(`${name}: a cut says so, and a retry after a lost reply gives the true state`, async ({
    rider,
    account,
    line,
    page,
    server,
  }) => {
    const scene = { rider, account, page, server };
    await given(scene);
    await line.quiet();
    line.cut();
    await act(scene);
    await expect(rider.text(TROUBLE).first()).toBeVisible();
    if (done) expect(await done(scene)).toBe(false);

    line.mend({ unnoticed: true });
    await Promise.all([line.lose(call), again(scene)]);
    await line.quiet();
    await expect(rider.text(TROUBLE).first()).toBeVisible();
    if (done) expect(await done(scene)).toBe(true);

    line.mend({ unnoticed: true });
    const made = line.calls(call).length;
    await retry(scene);
    if (shown) await expect(rider.text(shown).first()).toBeVisible();
    else await expect.poll(() => line.calls(call).length).toBeGreaterThan(made);
    if (done) expect(await done(scene)).toBe(true);
  });

  test(`${name}: a slow reply ${stays ? 'is waited for' : 'leaves the rider where they went'}`, async ({
    rider,
    account,
    line,
    page,
    server,
  }) => {
    const scene = { rider, account, page, server };
    await given(scene);
    await line.quiet();
    const [release] = await Promise.all([line.hold(call), act(scene)]);
    if (stays) {
      await expect(page.locator('[aria-busy=true], [role=progressbar]').first()).toBeVisible();
      await release();
      return expect(rider.text(shown).first()).toBeVisible();
    }

    if (await rider.button('Back').isVisible()) await rider.back();
    await rider.tab('Account').click();
    await rider.button('Delete account').click();
    await release();
    if (late) await expect(rider.text(late).first()).toBeVisible();
    await line.quiet();
    await expect(rider.button('Delete my account')).toBeVisible();
    await rider.back();
    await expect(rider.tab('Account')).toHaveAttribute('aria-selected', 'true');
    if (done) expect(await done(scene)).toBe(true);
  });
}
