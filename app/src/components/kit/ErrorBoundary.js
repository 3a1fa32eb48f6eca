import { Component } from 'react';
import { StyleSheet, View } from 'react-native';
import { useText } from '../../stores/language';
import { colours, space } from '../../styles/theme';
import { EmptyState } from './EmptyState';

/** A whole screen that says why the app cannot go on. It takes an EmptyState's props. */
export const ErrorScreen = (props) => (
  <View role="main" style={styles.page}>
    <EmptyState icon="lifebuoy" {...props} />
  </View>
);

function Crashed({ onRestart }) {
  const { title, body, action } = useText().crash;
  return <ErrorScreen title={title} body={body} action={{ label: action, onPress: onRestart }} />;
}

/** After a render error, offers to start its children afresh. */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  restart = () => this.setState({ failed: false });

  render() {
    if (!this.state.failed) return this.props.children;
    return <Crashed onRestart={this.restart} />;
  }
}

const styles = StyleSheet.create({
  page: { flex: 1, justifyContent: 'center', padding: space.gutter, backgroundColor: colours.page },
});
