import { StatusCodes } from '@/opcua/generated/StatusCodes';

import { LineNodeIds } from '../../dev/simulator/model/nodeIds';
import { captureState } from '../e2e/support/captureScreenshots';
import { clickButtons, fillField } from '../e2e/support/pageActions';
import { replaceResultStatus, test } from '../e2e/support/proxiedServer';
import { getMethodUrl } from '../support/lineUrls';

test('a call', async ({ page, openServerScreen }) => {
  await openServerScreen('/server/server-1/methods');
  await captureState(page, 'methods/no-method', 'Call a method');
  await clickButtons(page, 'Choose method', 'Expand Line1', 'Expand Filler', 'Choose TestNozzle');
  await captureState(page, 'methods/form', 'Opening time in seconds');
  await fillField(page, 'Nozzle', '70000');
  await clickButtons(page, 'Execute');
  await captureState(page, 'methods/invalid', 'Correct 2 arguments first');

  await fillField(page, 'Nozzle', '9');
  await fillField(page, 'Duration', '1,5');
  await clickButtons(page, 'Execute');
  await captureState(page, 'methods/confirm', 'This call may move equipment');
  await clickButtons(page, 'Confirm call');
  await captureState(page, 'methods/refused', 'BadInvalidArgument');

  await clickButtons(page, 'Done');
  await fillField(page, 'Nozzle', '3');
  await clickButtons(page, 'Execute', 'Confirm call');
  await captureState(page, 'methods/result', 'Called: Good');
  await clickButtons(page, 'Done');
  await captureState(page, 'methods/last-call', 'Last call');
});

test('failures', async ({ page, preview, faultProxy, openServerScreen }) => {
  await openServerScreen(getMethodUrl(LineNodeIds.loadRecipe));
  await captureState(page, 'methods/unsupported-argument', 'This method cannot be called');

  await clickButtons(page, 'Method: LoadRecipe');
  await captureState(page, 'methods/picker', 'ResetCounters');
  replaceResultStatus(faultProxy, 'Browse', StatusCodes.BadUserAccessDenied);
  await clickButtons(page, 'Choose ResetCounters');
  await captureState(page, 'methods/unreadable', 'The method could not be read');

  const stall = faultProxy.stallResponses(({ name }) => name === 'Call');
  await clickButtons(page, 'Try again', 'Execute', 'Confirm call');
  await stall;
  await captureState(page, 'methods/pending', 'Call ResetCounters');
  await preview.unplugNetwork();
  await captureState(page, 'methods/outcome-unknown', 'Outcome unknown');
  await clickButtons(page, 'Done');
  await captureState(page, 'methods/offline', 'No network interface');
});
