import { reloadAppAsync } from 'expo';
import { Component } from 'react';
import { i18n } from '../../../i18n';
import { Button } from '../atoms/Button';
import { EmptyState } from '../molecules/EmptyState';

export class CrashBoundary extends Component {
  state = { hasCrashed: false };

  static getDerivedStateFromError() {
    return { hasCrashed: true };
  }

  componentDidCatch(error) {
    this.props.onCrash(error);
  }

  render() {
    if (!this.state.hasCrashed) return this.props.children;
    return (
      <EmptyState
        icon="alert-octagon-outline"
        title={i18n.t('crash.title')}
        message={i18n.t('crash.message')}
      >
        <Button label={i18n.t('crash.reload')} icon="refresh" onPress={() => reloadAppAsync()} />
      </EmptyState>
    );
  }
}
