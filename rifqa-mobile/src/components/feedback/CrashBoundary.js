import { Component } from 'react';
import { View } from 'react-native';
import { i18n } from '../../services/i18n';
import { StateMessage } from './StateMessage';

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <View className="flex-1 justify-center">
        <StateMessage
          icon="construct-outline"
          tone="danger"
          title={i18n.t('states.crashTitle')}
          message={i18n.t('states.crashMessage')}
          action={{
            label: i18n.t('common.retry'),
            onPress: () => this.setState({ hasCrashed: false }),
          }}
        />
      </View>
    );
  }
}
