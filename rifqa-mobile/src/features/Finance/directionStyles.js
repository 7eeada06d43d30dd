export const DIRECTION_STYLES = {
  income: { icon: 'arrow-down', tone: 'primary' },
  outgoing: { icon: 'arrow-up', tone: 'coin' },
};
