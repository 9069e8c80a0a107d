import { foldText } from '@cad-gis-field/core/values';
import type { DrawingUnit } from '../reader';

/** `point` and `index` name an ID only where no column has a better claim. */
export type ColumnKind = keyof typeof KIND_WORDS;

const setOf = (words: string): Set<string> => new Set(foldText(words).split(/\s+/));

// A name with words of several kinds is of the first: "Latitude (N)", "Y (east)", "Code description".
const KIND_WORDS = {
  latitude: `latitude lat breite breitengrad latitud latitudine breedte breedtegraad szerokość šířka
    szélesség enlem широта breddegrad bredde latitudi leveysaste phi φ`,
  longitude: `longitude lon long lng länge längengrad longitud longitudine lengte lengtegraad długość
    délka hosszúság boylam долгота lengdegrad længdegrad lengde længde longitudi pituusaste lambda λ`,
  east: `easting eastings westing east rechtswert rechts rw ost ostwert est este leste oost wschód východ
    kelet keleti doğu sağa восток восточная östlig østlig itä itäkoordinaatti`,
  north: `northing northings southing north hochwert hoch hw nord nordwert norte noord północ sever észak
    északi kuzey yukarı север северная norr nordlig pohjoinen pohjoiskoordinaatti`,
  height: `height heights elevation elev ele el altitude alt level rl ht hgt höhe hoehe hauteur cote
    cota altura altitud elevación elevação quota altezza altitudine hoogte wysokość rzędna výška
    magasság kot yükseklik rakım высота отметка høyde høgde højde höjd kote korkeus`,
  e: 'e е',
  n: 'n',
  x: 'x х xcoord abscisse',
  y: 'y у ycoord ordonnée',
  z: 'z h н zcoord',
  zone: 'zone zona huso fuso fuseau strefa zóna dilim зона sone zon',
  description: `description desc descr descriptor remark remarks comment comments note notes
    beschreibung bemerkung kommentar commentaire remarque descripción observaciones descrizione
    descrição observação omschrijving opmerking opis uwagi popis poznámka leírás megjegyzés açıklama
    описание примечание beskrivelse beskrivning merknad kommentti kuvaus`,
  code: `code cod cd fcode featurecode punktcode punktart código codice kod kód kodu kode код koodi
    pontkód jelkulcs temakode`,
  id: `id name pid ptid pointid pointname pno pnr pktnr ptno punktnummer punktnr punktname punktid nom
    matricule nombre nome naam puntnummer puntnr nazwa název jméno pontszám psz név adı ad isim имя
    название navn namn punktnavn nimi tunnus pistenumero`,
  point: `point points pt pnt p station stn punkt pkt punto ponto punt punktu bod bodu pont nokta
    точка точки пункт пункта piste pisteen vértice estación`,
  index: 'no nr num number nummer numéro numer číslo szám номер index fid',
};

export const KINDS = Object.entries(KIND_WORDS).map(
  ([kind, words]) => [kind as ColumnKind, setOf(words)] as const,
);

export const UNITS: [DrawingUnit, Set<string>][] = [
  ['ftUS', setOf('usft ftus sft usfeet usf')],
  ['ft', setOf('ft ift feet foot pies pieds fuß')],
  ['yd', setOf('yd yds yard yards')],
  ['mm', setOf('mm')],
  ['cm', setOf('cm')],
  ['km', setOf('km')],
  ['m', setOf('m м meter meters metre metres metros metri')],
];

export const US_FOOT = setOf('us survey');
export const INTERNATIONAL_FOOT = setOf('ift int intl international');

export const DECIMAL_DEGREES = setOf('dec decimal decimals dd deg degree degrees dezimal °');
export const PACKED_DEGREES = setOf('dms mmss mmsss mmssss mmsssss ddmmss packed gms');

export const ELLIPSOIDAL =
  setOf(`ellipsoid ellipsoidal ellipsoidisch ellipsoidische ellip ellips ell
  elipsoidal ellipsoïdale ellissoidica elipsoidalna elipsoid ellipszoidi hae эллипсоидальная`);

export const SEA_LEVEL =
  setOf(`orthometric ortho orthometrisch orthometrische ortométrica ortometrik
  orthométrique msl amsl asl sea nn nhn dhhn nap ngf ahd navd ngvd odn egm eoma bpv slm snm moh`);

/** What a spreadsheet calls the row below a table. */
export const SUMMARY =
  setOf(`total totals subtotal sum average avg min max minimum maximum summe gesamt
  mittelwert somme moyenne suma promedio totale totaal razem celkem összesen toplam итого всего summa
  yhteensä`);

/** Words that leave a column's meaning as it is. */
export const NEUTRAL = setOf(`grid local global utm gk mga eov rd lambert wgs etrs nad gda itrf epsg
  coord coords coordinate coordinates koordinate koordinat koordinatı koord coordonnée coordenada
  coordinata координата value wert değer position pos above mean of the in de du del do da der über
  clarke sears gold coast indian feature field full raw geographic geografische geodetic gps gnss ü s w d south west`);

/** Words of a column that only resembles a coordinate: an error, an offset, another place. */
export const NOT_A_COORDINATE = setOf(`rms rmse sigma σ sd std stdev stddev sdev dev deviation error
  err accuracy acc precision prec quality qlty cq residual res delta Δ diff difference offset
  correction antenna ant antenne pole rod target instrument reflector prism base baseline geoid
  undulation separation ecef cartesian geocentric velocity tilt genauigkeit abweichung fehler`);
