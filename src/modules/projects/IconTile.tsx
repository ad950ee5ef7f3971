import { Tile } from '../../components/Tile';
import { useTheme } from '../../hooks/useTheme';
import type { Icon } from '../../models/Icon';

/** The counterpart of `LineIconTile` for a Lucide icon. */
export function IconTile({ icon: TileIcon }: { icon: Icon }) {
  const { colors } = useTheme();
  return (
    <Tile>
      <TileIcon size={26} color={colors.timber} />
    </Tile>
  );
}
