export const pulpit = {
  enter: 'Preach',
  leave: 'Leave full screen',
  headings: 'Headings',
  top: 'Beginning',
  next: 'Next page',
  previous: 'Previous page',
  timer: {
    title: 'Timer',
    start: 'Start the timer',
    pause: 'Pause the timer',
    reset: 'Back to zero',
    minutes: '{{minutes}} min',
    over: '{{time}} over',
    estimate: 'This note takes about {{minutes}} min to say.',
    shorter: 'Shorter',
    longer: 'Longer',
  },
};
