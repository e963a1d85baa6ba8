export const APPROXIMATION_NOTE =
  'On-screen colors and reference values are approximations. Check the physical thread and its dye lot under the light you will use.';

export const INDEPENDENCE_NOTE =
  'Brand names appear only so that you can identify your thread. Skeinery is independent and is not endorsed by any thread maker.';
