import { act, fireEvent, screen, waitFor } from "@testing-library/react-native"
import { useState } from "react"
import { BackHandler, Platform } from "react-native"
import { pressButtonSync } from "@/test/interactions"
import { renderScreen, renderWithProviders } from "@/test/render"
import { BottomSheet } from "./bottom-sheet"
import { Button } from "./button"
import { useConfirm } from "./confirm"
import { useDiscardGuard } from "./discard-guard"
import { Screen } from "./screen"
import { TextField } from "./text-field"
import { useToast } from "./toast"

function NameField() {
  const [name, setName] = useState("")
  return <TextField label="Name" value={name} onChangeText={setName} />
}

function SheetScreen({ navigation }) {
  const [isVisible, setIsVisible] = useState(true)
  return (
    <Screen title="Card">
      <BottomSheet
        isVisible={isVisible}
        onClose={() => setIsVisible(false)}
        title="Rename"
      >
        <NameField />
        <Button label="Scan" onPress={() => navigation.navigate("Scanner")} />
      </BottomSheet>
    </Screen>
  )
}

const ScannerScreen = () => <Screen title="Scanner" />

describe("BottomSheet", () => {
  it("hides the screen under it from screen readers", async () => {
    await renderScreen(SheetScreen)

    expect(screen.queryByText("Card")).toBeNull()
  })

  it("closes from its close button", async () => {
    await renderScreen(SheetScreen)

    pressButtonSync("Close")

    expect(screen.queryByText("Rename")).toBeNull()
  })

  it("keeps typed text while another screen is pushed", async () => {
    await renderScreen(SheetScreen, { screens: { Scanner: ScannerScreen } })
    fireEvent.changeText(screen.getByLabelText("Name"), "Table 1")

    pressButtonSync("Scan")
    pressButtonSync("Back")

    expect(await screen.findByDisplayValue("Table 1")).toBeOnTheScreen()
  })

  if (Platform.OS === "android") {
    it("closes on the hardware back button", async () => {
      const addEventListener = jest.spyOn(BackHandler, "addEventListener")
      await renderScreen(SheetScreen)
      const [, handleBackPress] = addEventListener.mock.lastCall

      act(() => void handleBackPress())

      expect(screen.queryByText("Rename")).toBeNull()
    })
  }
})

describe("useConfirm", () => {
  function DeleteButton({ onAnswer }) {
    const confirm = useConfirm()
    const requestConfirmation = () =>
      confirm({
        title: "Delete it?",
        message: "It is permanent.",
        confirmLabel: "Yes",
      })
    return (
      <Button
        label="Delete"
        onPress={() => requestConfirmation().then(onAnswer)}
      />
    )
  }

  it.each([
    ["Yes", true],
    ["Cancel", false],
  ])("resolves the %s button as %s", async (buttonName, expectedAnswer) => {
    const onAnswer = jest.fn()
    await renderWithProviders(<DeleteButton onAnswer={onAnswer} />)
    pressButtonSync("Delete")

    pressButtonSync(buttonName)

    await waitFor(() => expect(onAnswer).toHaveBeenCalledWith(expectedAnswer))
  })
})

describe("useDiscardGuard", () => {
  function ChangedFormScreen({ navigation }) {
    const { allowLeave } = useDiscardGuard(true)
    const handleSave = () => {
      allowLeave()
      navigation.goBack()
    }
    return (
      <Screen title="Form">
        <Button label="Save" onPress={handleSave} />
      </Screen>
    )
  }

  it.each([
    ["Keep editing", "Subject"],
    ["Discard", "Previous"],
  ])("after %s shows the route %s", async (buttonName, expectedRoute) => {
    const { getCurrentRoute } = await renderScreen(ChangedFormScreen)
    pressButtonSync("Back")

    await act(async () => pressButtonSync(buttonName))

    expect(getCurrentRoute().name).toBe(expectedRoute)
  })

  it("leaves without asking after allowLeave", async () => {
    const { getCurrentRoute } = await renderScreen(ChangedFormScreen)

    pressButtonSync("Save")

    expect(getCurrentRoute().name).toBe("Previous")
  })
})

describe("useToast", () => {
  function SaveButton() {
    const toast = useToast()
    return <Button label="Save" onPress={() => toast.showSuccess("Saved")} />
  }

  it("shows the text", async () => {
    await renderWithProviders(<SaveButton />)

    pressButtonSync("Save")

    expect(screen.getByText("Saved")).toBeOnTheScreen()
  })
})
