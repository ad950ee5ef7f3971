import { LOGO_PATH, LOGO_STROKE_WIDTH } from '../constants/logo';
import { LineIcon } from './LineIcon';

export function Logo({ size }: { size: number }) {
  return (
    <LineIcon
      path={LOGO_PATH}
      size={size}
      color="accent"
      strokeWidth={(LOGO_STROKE_WIDTH * size) / 48}
    />
  );
}
