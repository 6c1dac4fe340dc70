import { createDeviceServices } from '@/lib/device/services';
import { Root } from '@/root';
import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { startPreview } from './preview';

const services = Platform.OS === 'web' ? startPreview() : createDeviceServices();

registerRootComponent(() => <Root services={services} />);
