import { getGreetingName } from "./greeting-name"

it.each([
  ["Asha Kulkarni", "Asha"],
  [" Dr. Meera Rao", "Dr. Meera"],
  ["K Suresh", "K Suresh"],
  ["प्रिया देशमुख", "प्रिया"],
  ["", ""],
])("greets %j as %j", (displayName, expectedName) => {
  expect(getGreetingName(displayName)).toBe(expectedName)
})
