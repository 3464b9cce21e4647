import { createBottomTabNavigator } from "@react-navigation/bottom-tabs"
import { wrapInErrorBoundary } from "@/components/error-boundary"
import { CardsScreen } from "@/screens/cards/cards-screen"
import { EnquiriesScreen } from "@/screens/enquiries/enquiries-screen"
import { HomeScreen } from "@/screens/home/home-screen"
import { MoreScreen } from "@/screens/more/more-screen"
import { ProfilesScreen } from "@/screens/profiles/profiles-screen"
import { useEnquirySummary } from "@/services/api/enquiries"
import type { TabParams } from "./route-params"
import { TabBar } from "./tab-bar"

const Tab = createBottomTabNavigator<TabParams>()

export function TabNavigator() {
  const unreadCount = useEnquirySummary().data?.unreadCount

  return (
    <Tab.Navigator
      screenLayout={wrapInErrorBoundary}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={{ headerShown: false }}
    >
      <Tab.Screen name="Home" component={HomeScreen} />
      <Tab.Screen name="Cards" component={CardsScreen} />
      <Tab.Screen name="Profiles" component={ProfilesScreen} />
      <Tab.Screen
        name="Enquiries"
        component={EnquiriesScreen}
        options={{ tabBarBadge: unreadCount }}
      />
      <Tab.Screen name="More" component={MoreScreen} />
    </Tab.Navigator>
  )
}
