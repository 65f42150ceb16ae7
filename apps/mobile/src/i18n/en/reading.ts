export const reading = { alert: { title: 'Your daily reading' } };
