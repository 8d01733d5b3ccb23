/** A simulated device. Its name is the suffix of a screenshot's file name. */
export interface Variant {
  name: string;
  viewport: { width: number; height: number };
  insets: { top: number; right: number; bottom: number; left: number };
  colorScheme: 'light' | 'dark';
  fontScale: number;
}

type Device = Pick<Variant, 'viewport' | 'insets'>;

const SMALL_PHONE: Device = {
  viewport: { width: 320, height: 640 },
  insets: { top: 20, right: 0, bottom: 0, left: 0 },
};
const PHONE: Device = {
  viewport: { width: 390, height: 844 },
  insets: { top: 24, right: 0, bottom: 16, left: 0 },
};
const ROTATED_PHONE: Device = {
  viewport: { width: 844, height: 390 },
  insets: { top: 0, right: 47, bottom: 21, left: 47 },
};
const TABLET: Device = {
  viewport: { width: 1024, height: 768 },
  insets: { top: 24, right: 0, bottom: 20, left: 0 },
};

function createVariant(
  name: string,
  device: Device,
  overrides: Partial<Variant> = {},
): Variant {
  return { name, colorScheme: 'light', fontScale: 1, ...device, ...overrides };
}

/** The scenarios navigate in this variant. */
export const DEFAULT_VARIANT = createVariant('390-light', PHONE);

// A tall variant shows the content that a real screen reaches by scrolling.
const VARIANTS = [
  DEFAULT_VARIANT,
  createVariant('390-dark', PHONE, { colorScheme: 'dark' }),
  createVariant('390-tall', PHONE, { viewport: { width: 390, height: 1700 } }),
  createVariant('390-large-text', PHONE, { fontScale: 2 }),
  createVariant('320-light', SMALL_PHONE),
  createVariant('320-dark', SMALL_PHONE, { colorScheme: 'dark' }),
  createVariant('320-large-text-tall', SMALL_PHONE, {
    viewport: { width: 320, height: 1700 },
    fontScale: 2,
  }),
  createVariant('1024-light', TABLET),
  createVariant('1024-dark', TABLET, { colorScheme: 'dark' }),
  createVariant('844-rotated', ROTATED_PHONE),
];

/** Returns the variants whose name matches the regular expression in VARIANTS, or all of them. */
export function listVariants(): Variant[] {
  const pattern = new RegExp(process.env.VARIANTS ?? '');
  return VARIANTS.filter(({ name }) => pattern.test(name));
}
