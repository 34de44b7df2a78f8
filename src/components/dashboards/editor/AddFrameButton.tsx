import PanelTop from 'lucide-react-native/icons/panel-top';
import { type ReactElement, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { NameSheet } from '@/components/ui/NameSheet';
import { usePlatform } from '@/hooks/useDependencies';
import { useUpdateWorkspace } from '@/hooks/useUpdateWorkspace';
import { addFrame } from '@/models/dashboards/dashboardEdits';

export function AddFrameButton({ dashboardId }: { dashboardId: string }): ReactElement {
  const platform = usePlatform();
  const updateWorkspace = useUpdateWorkspace();
  const [isOpen, setIsOpen] = useState(false);

  function createFrame(title: string): boolean {
    const frame = { id: platform.crypto.createUuid(), dashboardId, title };
    return updateWorkspace((current) => addFrame(current, frame));
  }

  return (
    <>
      <Button
        label="Add frame"
        icon={PanelTop}
        variant="outline"
        className="grow"
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <NameSheet
          title="New frame"
          subtitle="A titled group of widgets, at the end of this dashboard."
          placeholder="Heating zone"
          submitLabel="Add"
          onSubmit={createFrame}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
