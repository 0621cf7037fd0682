import axe from 'axe-core';
import { expect, test } from './support/app';

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a serious axe violation or spills sideways, in ${colorScheme}`, async ({
    rider,
    page,
    server,
  }) => {
    await page.emulateMedia({ colorScheme });
    await page.setViewportSize({ width: 320, height: 640 });
    server.setWeather({ tempC: 2, windKmh: 20, precipProbPct: 60, precipMmH: 1 });
    const audit = async (landmark) => {
      await expect(landmark).toBeVisible();
      await page.evaluate(axe.source);
      const { violations } = await page.evaluate('axe.run()');
      const serious = violations.filter(
        ({ impact }) => impact === 'serious' || impact === 'critical',
      );
      expect
        .soft(
          serious.map(({ id, nodes }) => `${id}: ${nodes[0].html}`),
          page.url(),
        )
        .toEqual([]);
      expect.soft(await page.evaluate('document.documentElement.scrollWidth')).toBe(320);
    };
    const open = async (control, landmark) => {
      await control.click();
      await audit(landmark);
    };

    await page.goto(server.url);
    await audit(rider.button('Connect with Strava'));
    await open(rider.button('Forgot your password?'), rider.button('Reset and sign in'));
    await rider.signIn();
    await audit(rider.button('Import a GPX file'));
    await open(rider.button('Import a GPX file'), rider.button('Choose a GPX file'));
    await open(rider.button('Try a sample route'), rider.button('Forecast'));
    await rider.button('Add a stop').click();
    await open(rider.button('Add the ride home'), rider.button('Remove the ride home'));
    await open(rider.button('Delete route'), rider.button('Cancel'));
    await rider.answer('Cancel');
    await open(rider.button('Forecast'), rider.button(/^Cap/));
    await open(rider.button(/^Cap/), rider.text('Your offset'));
    await open(page.getByRole('switch'), rider.text('On all the way'));
    await open(rider.tab('Weather'), rider.text('Highest humidity'));
    await open(rider.tab('Map'), rider.button('Next segment'));
    await rider.back();
    await open(rider.button('Back'), rider.text('Next ride'));
    await open(rider.tab('History'), rider.tab('Patterns'));
    await open(rider.tab('Patterns'), rider.text('Most recommended'));
    await open(rider.tab('Preferences'), rider.text('What I own'));
    await open(rider.tab('Account'), rider.button('Upgrade'));
    for (const [name, landmark] of [
      ['Upgrade', 'Subscribe'],
      ['Connections', 'Connect with Strava'],
      ['Change password', 'Save new password'],
      ['Delete account', 'Delete my account'],
    ]) {
      await open(rider.button(name), rider.button(landmark));
      await rider.back();
    }
  });
}
