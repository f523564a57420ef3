import WebSlider from '@react-native-community/slider/src/RNCSliderNativeComponent.web.tsx';

const withValue = (listener) => (event) => listener(event.nativeEvent.value);

// The package's own wrapper loads all of react-native-web, and draws each slider twice.
export function Slider({ onSlidingStart, onValueChange, onSlidingComplete, ...slider }) {
  return (
    <WebSlider
      lowerLimit={slider.minimumValue}
      upperLimit={slider.maximumValue}
      onRNCSliderSlidingStart={withValue(onSlidingStart)}
      onRNCSliderValueChange={withValue(onValueChange)}
      onRNCSliderSlidingComplete={withValue(onSlidingComplete)}
      onResponderTerminationRequest={() => false}
      {...slider}
    />
  );
}
