import { createFieldDashboard } from '@/models/dashboards/fieldDashboard';
import type { PubSubField } from '@/models/records/pubSub';

import { useAddDashboard } from './useAddDashboard';
import { useServices } from './useServices';

/** Like `useAddDashboard`, with widgets that suit the current values of `fields`. */
export function useBuildFieldDashboard(): (name: string, fields: PubSubField[]) => string | null {
  const { pubSubReceiver } = useServices();
  const addDashboard = useAddDashboard();

  return (name, fields) => {
    const { liveFields } = pubSubReceiver.store.getState();
    const selectedFields = fields.map((record) => ({
      record,
      dataValue: liveFields.get(record.id)?.dataValue ?? null,
    }));
    return addDashboard(createFieldDashboard(name, selectedFields));
  };
}
