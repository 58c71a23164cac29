import { Component, type PropsWithChildren } from 'react';

/** Leaves out children that throw, where the app can go on without them. */
export class Dispensable extends Component<PropsWithChildren<{ onLeftOut: () => void }>> {
  override state = { hasThrown: false };

  static getDerivedStateFromError = () => ({ hasThrown: true });

  override componentDidCatch() {
    this.props.onLeftOut();
  }

  override render() {
    return this.state.hasThrown ? null : this.props.children;
  }
}
