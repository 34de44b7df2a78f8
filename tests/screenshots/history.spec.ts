import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { captureState } from '../e2e/support/captureScreenshots';
import { clickButtons, fillField } from '../e2e/support/pageActions';
import { replaceResultStatus, test } from '../e2e/support/proxiedServer';
import { getHistoryUrl } from '../support/lineUrls';

const WIDE_VIEWPORTS = [
  { width: 1024, height: 768 },
  { width: 844, height: 390 },
];

test('charts', async ({ page, preview, openServerScreen }) => {
  await openServerScreen('/server/server-1/history');
  await captureState(page, 'history/no-variable', 'Look back in time');
  await clickButtons(page, 'Choose variable', 'Expand Line1', 'Expand Filler', 'Choose TankLevel');
  await captureState(page, 'history/analog', 'Mean');
  await clickButtons(page, '8 h');
  await captureState(page, 'history/wide', /2,88\d values/, WIDE_VIEWPORTS);
  await clickButtons(page, '7 d');
  await captureState(page, 'history/truncated', 'Shown only up to');

  await page.goto(getHistoryUrl(LineNodeIds.productTemperature));
  await clickButtons(page, '8 h');
  await captureState(page, 'history/spikes-and-gaps', /2,88\d values/);
  await page.goto(getHistoryUrl(LineNodeIds.pumpRunning));
  await captureState(page, 'history/boolean', /36\d values/);
  await preview.unplugNetwork();
  await captureState(page, 'history/offline', 'No network interface');
});

test('ranges', async ({ page, faultProxy, openServerScreen }) => {
  const stall = faultProxy.stallResponses(({ name }) => name === 'HistoryRead');
  await openServerScreen(getHistoryUrl(LineNodeIds.tankLevel));
  const resumeResponses = await stall;
  await captureState(page, 'history/reading', 'Reading history…');
  resumeResponses();

  await clickButtons(page, 'Custom');
  await fillField(page, 'Start', '2024-03-01T06:00');
  await captureState(page, 'history/range-too-long', 'Maximum 31 days');
  await fillField(page, 'End', '2024-03-02T06:00');
  await clickButtons(page, 'Read history');
  await captureState(page, 'history/empty', 'No history stored for this range');
});

test('failures', async ({ page, faultProxy, openServerScreen }) => {
  await openServerScreen(getHistoryUrl(LineNodeIds.speedSetpoint));
  await captureState(page, 'history/unsupported', 'History not available on this server');
  replaceResultStatus(faultProxy, 'HistoryRead', StatusCodes.BadUserAccessDenied);
  await clickButtons(page, '8 h');
  await captureState(page, 'history/denied', 'No access to this history');
  replaceResultStatus(faultProxy, 'HistoryRead', StatusCodes.BadInternalError);
  await clickButtons(page, '1 h');
  await captureState(page, 'history/failed', 'History could not be read');
  await page.goto(getHistoryUrl('ns=3;s=Removed'));
  await captureState(page, 'history/node-not-found', 'The node could not be opened');
});
