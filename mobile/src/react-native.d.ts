import 'react-native';

declare module 'react-native' {
  export interface MouseWheelEvent {
    deltaY: number;
    pageX: number;
    pageY: number;
  }

  interface ViewProps {
    /** Supported by react-native-web. iOS and Android ignore it. */
    onWheel?: (event: MouseWheelEvent) => void;
  }
}
