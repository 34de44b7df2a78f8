import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppProviders } from '@/components/layout/AppProviders';
import { BuiltInType } from '@/opcua/builtInTypes';

import { ValueTree } from './ValueTree';
import { createFakePlatform } from '../../../dev/fakes/createFakePlatform';
import { FakeOpcUaServer } from '../../../dev/fakes/FakeOpcUaServer';
import { packRange } from '../../../dev/fakes/opcua/structures';
import { openFakeSession } from '../../../tests/support/fakeSession';

const STRUCTURES = {
  builtInType: BuiltInType.ExtensionObject,
  value: [
    packRange({ low: 2.5, high: 80 }),
    { typeId: 'ns=3;i=404', body: Uint8Array.of(0x0a, 0xff) },
  ],
};

async function renderTree(value) {
  const { dataTypes } = await openFakeSession(new FakeOpcUaServer());
  render(
    <AppProviders dependencies={{ platform: createFakePlatform() }}>
      <ValueTree value={value} dataTypes={dataTypes} />
    </AppProviders>,
  );
  await screen.findByText('Value');
}

it('shows the type and the bytes of a structure without a definition', async () => {
  await renderTree(STRUCTURES);

  expect(screen.getByText('ns=3;i=404')).toBeVisible();
  expect(screen.getByText('0A FF')).toBeVisible();
});

it('decodes a structure beside one that cannot be decoded', async () => {
  await renderTree(STRUCTURES);

  fireEvent.press(screen.getByRole('button', { name: '[0], Range' }));

  expect(screen.getByText('2.5')).toBeVisible();
});

it('shows a long array page by page', async () => {
  const value = Array.from({ length: 10_000 }, (_, index) => index);
  await renderTree({ builtInType: BuiltInType.Int32, value });
  expect(screen.queryByText('[50]')).toBeNull();

  fireEvent.press(screen.getByText('Show more'));

  expect(screen.getByText('[50]')).toBeVisible();
});
