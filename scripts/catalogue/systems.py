"""Describes one EPSG system the way the app needs it."""

import math
import re
import warnings
from typing import NamedTuple

from pyproj import CRS, Transformer
from pyproj.exceptions import CRSError, ProjError

from registry import Area, point_in
from shifts import native_angles

WEB_MERCATOR = {3857, 3785, 900913}
WEB_MERCATOR_PROJ = "+proj=merc +a=6378137 +b=6378137"
# The app handles units, axes and shifts itself, and takes the ellipsoid from the datum.
LEFT_OUT = re.compile(
    r" \+(datum|ellps|a|b|rf|R|towgs84|nadgrids|units|to_meter|vunits|axis|pm|no_defs|type)(=\S+)?(?= |$)"
)
CHECK_PLACES = ((0.5, 0.5), (0.1, 0.85), (0.9, 0.2))


class System(NamedTuple):
    name: str
    kind: str
    projection: str
    unit: tuple[str, float]
    axes: tuple[tuple[str, str], ...]
    # Longitude and latitude on the system's own datum, then east and north in its unit.
    checks: list[float]


def direction_of(axis_name: str, direction: str, polar: bool) -> str:
    """Polar grids have both axes pointing north or south, so their names decide."""
    return {"Easting": "east", "Northing": "north"}[axis_name] if polar else direction


def east_north(axes: tuple[tuple[str, str], ...], official: tuple[float, float]) -> list[float]:
    along = {direction: value for (_, direction), value in zip(axes, official)}
    east = along["east"] if "east" in along else -along["west"]
    north = along["north"] if "north" in along else -along["south"]
    return [round(east, 5), round(north, 5)]


def read_system(code: int, area: Area) -> System | str:
    """The system, or the reason why it is left out."""
    crs = CRS.from_epsg(code).to_2d()
    first, second = crs.axis_info
    polar = first.direction == second.direction
    axes = tuple((a.abbrev, direction_of(a.name, a.direction, polar)) for a in (first, second))
    if crs.is_geographic:
        unit = ("grad", 0.9) if first.unit_name == "grad" else ("degree", 1)
        return System(crs.name, "geographic", "+proj=longlat", unit, axes, [])

    base = crs.geodetic_crs
    try:
        with warnings.catch_warnings(action="ignore"):  # That a proj string has no datum.
            projection = LEFT_OUT.sub("", crs.to_proj4())
        project = Transformer.from_crs(base, crs).transform
    except (CRSError, ProjError):
        return f"PROJ has no proj string for {crs.coordinate_operation.method_name}"
    checks: list[float] = []
    for place in CHECK_PLACES:
        at = point_in(area.box, *place)
        longitude, latitude = native_angles(base, *at)
        north_first = base.axis_info[0].direction == "north"
        official = project(latitude, longitude) if north_first else project(longitude, latitude)
        if all(map(math.isfinite, official)):
            checks += [*at, *east_north(axes, official)]
    if not checks:
        return "PROJ gives no coordinates in its area"
    unit = (first.unit_name, first.unit_conversion_factor)
    if code in WEB_MERCATOR:
        return System(crs.name, "web-mercator", WEB_MERCATOR_PROJ, unit, axes, checks)
    return System(crs.name, "projected", projection, unit, axes, checks)


def figure_of(geographic_code: int) -> str:
    """A datum's ellipsoid and prime meridian, as numbers in proj's notation."""
    crs = CRS.from_epsg(geographic_code)
    ellipsoid, meridian = crs.ellipsoid, crs.prime_meridian
    flattening = ellipsoid.inverse_flattening
    shape = f"+rf={flattening:.15g}" if flattening else f"+b={ellipsoid.semi_minor_metre:.15g}"
    degrees = math.degrees(meridian.longitude * meridian.unit_conversion_factor)
    return f"+a={ellipsoid.semi_major_metre:.15g} {shape}" + (f" +pm={degrees:.13g}" if degrees else "")
