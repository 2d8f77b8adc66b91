const STAGE_MIN_WIDTH = 900;

const alone =
  window.innerWidth < STAGE_MIN_WIDTH ||
  new URLSearchParams(window.location.search).has('alone');

if (alone) void import('./phone');
else void import('./stage');
