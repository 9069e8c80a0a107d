import { render, screen, waitFor } from '@testing-library/react-native';
import { AppProviders } from '@/AppProviders';
import { PropertiesSheet } from '@/screens/properties/PropertiesSheet';
import { localDatabase, readFeatures } from '@/services/storage';
import { press, type } from '@/testing/actions';
import {
  openParcelDrawing,
  parcelsInStore,
  polygonOf,
  ringOf,
  textAt,
} from '@/testing/parcelDrawing';
import { MakeParcelsSheet } from './MakeParcelsSheet';

const LOTS = [polygonOf(ringOf(0, 0, 40, 25)), polygonOf(ringOf(40, 0, 60, 25))];

test('labelled outlines become parcels, with one that the user numbers', async () => {
  await openParcelDrawing(LOTS, [textAt('104/7', 10, 10)]);
  const onClose = jest.fn();
  render(<MakeParcelsSheet onClose={onClose} />, { wrapper: AppProviders });
  await press('Find outlines');
  await screen.findByText('1 outline to settle');
  await type('Parcel number of outline 1', ' 104/8');
  await press('Make 2 parcels');
  await waitFor(() => expect(onClose).toHaveBeenCalled());
  expect(await parcelsInStore()).toMatchObject([
    { parcelNumber: '104/7', areaM2: 1000 },
    { parcelNumber: '104/8', areaM2: 500 },
  ]);
});

test('a polygon becomes a parcel by hand, and a plain polygon again', async () => {
  const { project, ids } = await openParcelDrawing(LOTS);
  async function openProperties() {
    const [feature] = await readFeatures(localDatabase, ids);
    render(<PropertiesSheet project={project} feature={feature} onClose={() => {}} />, {
      wrapper: AppProviders,
    });
    await press('Parcel');
  }
  await openProperties();
  await type('Registered area', '962,5');
  await press('Save');
  await screen.findByText('Give the parcel a number, or clear its registered area.');
  await type('Parcel number', '12');
  await press('Save');
  await waitFor(async () =>
    expect(await parcelsInStore()).toMatchObject([{ parcelNumber: '12', registeredAreaM2: 962.5 }]),
  );

  await openProperties();
  await press('Not a parcel');
  await press('Save');
  await waitFor(async () => expect(await parcelsInStore()).toEqual([]));
});
