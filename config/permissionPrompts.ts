export const enPermissionPrompts = {
  NSLocationWhenInUseUsageDescription:
    'Earshot uses your location to show the musicians, bands and venues around you. Others see only an approximate area.',
  NSPhotoLibraryUsageDescription: 'Earshot uses the photos you choose for your profile and posts.',
  // expo-location links CoreMotion, so App Store Connect rejects an upload without this string.
  NSMotionUsageDescription: 'Earshot may use motion data to help find your location.',
};

export const ptBrPermissionPrompts: typeof enPermissionPrompts = {
  NSLocationWhenInUseUsageDescription:
    'O Earshot usa sua localização para mostrar músicos, bandas e casas de shows perto de você. As outras pessoas veem apenas uma área aproximada.',
  NSPhotoLibraryUsageDescription:
    'O Earshot usa as fotos que você escolher no seu perfil e nos seus anúncios.',
  NSMotionUsageDescription:
    'O Earshot pode usar dados de movimento para ajudar a encontrar sua localização.',
};
