import qrcode from 'qrcode-generator';

// Scanners need this many blank modules around a code.
const QUIET_ZONE = 4;

/** A QR code of `content` as an SVG's `viewBox` and `path`, which are sharp at any size. */
export function qrCode(content) {
  // Level Q survives a fold or a smudge.
  const code = qrcode(0, 'Q');
  code.addData(content);
  code.make();
  const modules = Array.from({ length: code.getModuleCount() }, (_, index) => index);
  const squares = modules.flatMap((y) =>
    modules.filter((x) => code.isDark(y, x)).map((x) => `M${x} ${y}h1v1h-1z`),
  );
  const side = modules.length + 2 * QUIET_ZONE;
  return { viewBox: `${-QUIET_ZONE} ${-QUIET_ZONE} ${side} ${side}`, path: squares.join('') };
}
