import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { LineChart } from "./line-chart"

// The chart library starts timers that outlive it.
jest.useFakeTimers()

it.each([[[0, 0, 0]], [[0, 900, 0]], [[5]]])(
  "draws %j with finite coordinates",
  (values) => {
    render(
      <LineChart values={values} labels={["Mon"]} accessibilityLabel="Taps" />,
    )

    fireEvent(screen.getByLabelText("Taps"), "layout", {
      nativeEvent: { layout: { width: 300 } },
    })
    act(() => jest.runAllTimers())

    const paths = screen
      .UNSAFE_getAllByType("RNSVGPath")
      .map(({ props }) => props.d)
    expect(paths.join(" ")).not.toMatch(/NaN|Infinity/)
  },
)
