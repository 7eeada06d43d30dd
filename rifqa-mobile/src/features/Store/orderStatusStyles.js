export const ORDER_STATUS_STYLES = {
  pending: { tone: 'coin', icon: 'storefront' },
  collected: { tone: 'success', icon: 'checkmark-circle' },
  cancelled: { tone: 'muted', icon: 'close-circle' },
};
