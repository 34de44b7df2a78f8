import Crosshair from 'lucide-react-native/icons/crosshair';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';

import { ServerStatusLine } from '@/components/connection/ServerStatusLine';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { IconButton } from '@/components/ui/IconButton';
import { MenuSheet } from '@/components/ui/MenuSheet';

import { NodeFilterField } from './NodeFilterField';

const TITLE = 'Node Browser';

interface NodeBrowserHeaderProps {
  serverId: string;
  isConnected: boolean;
  /** `null` hides the filter field. */
  filterText: string | null;
  onChangeFilter(filterText: string | null): void;
  onGoToNode(): void;
  onReload(): void;
}

export function NodeBrowserHeader({
  serverId,
  isConnected,
  filterText,
  onChangeFilter,
  onGoToNode,
  onReload,
}: NodeBrowserHeaderProps): ReactElement {
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const isFiltering = filterText !== null;
  const isDisabled = !isConnected;
  return (
    <>
      <ScreenHeader title={TITLE} subtitle={<ServerStatusLine serverId={serverId} />}>
        <IconButton
          icon={isFiltering ? X : Search}
          accessibilityLabel={isFiltering ? 'Close filter' : 'Filter nodes'}
          onPress={() => onChangeFilter(isFiltering ? null : '')}
        />
        <IconButton
          icon={Ellipsis}
          accessibilityLabel="Browser menu"
          onPress={() => setIsMenuOpen(true)}
        />
      </ScreenHeader>
      {isFiltering && (
        <NodeFilterField value={filterText} autoFocus onChangeText={onChangeFilter} />
      )}
      {isMenuOpen && (
        <MenuSheet
          title={TITLE}
          items={[
            { title: 'Go to NodeId', icon: Crosshair, isDisabled, onPress: onGoToNode },
            { title: 'Reload nodes', icon: RefreshCw, isDisabled, onPress: onReload },
          ]}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </>
  );
}
