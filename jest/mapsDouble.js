const { Component, createElement } = require('react');

/** Stands in for react-native-maps: plain hosts that keep their props, and spies for commands. */
const commands = { animateCamera: jest.fn(), redraw: jest.fn() };

const host = (testID) =>
  class extends Component {
    animateCamera = commands.animateCamera;
    redraw = commands.redraw;
    render() {
      return createElement('View', { ...this.props, testID });
    }
  };

module.exports = {
  __esModule: true,
  default: host('MapView'),
  Marker: host('Marker'),
  Circle: host('Circle'),
  PROVIDER_GOOGLE: 'google',
  commands,
};
