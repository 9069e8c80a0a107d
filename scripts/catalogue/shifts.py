"""Turns each of PROJ's grid-free ways from a datum to WGS 84 into one Helmert shift."""

import math
import re
import warnings
from typing import NamedTuple

from pyproj import CRS, Transformer
from pyproj.transformer import TransformerGroup

from registry import Box, point_in

Vector = tuple[float, float, float]

SHIFT_STEPS = {"helmert", "molobadekas"}
NEUTRAL_STEPS = {"pipeline", "noop", "unitconvert", "axisswap", "push", "pop", "cart", "longlat"}
ARCSECONDS = 180 * 3600 / math.pi
PROBE_M = 1e7
# Found by the test that replays the check points.
BEYOND_HELMERT = {"Tokyo 1892 to WGS 84 (1)", "Saba to WGS 84 (1)", "MGI (Ferro) to WGS 84 (1)"}


class Shift(NamedTuple):
    name: str
    area: str
    box: Box
    accuracy: float | None
    towgs84: list[float]
    # Longitude and latitude on the datum, then on WGS 84, by PROJ's own operation.
    checks: list[list[float]]


def helmert_parameters(steps: list[str], site: Vector) -> list[float]:
    """Position-vector parameters that do what a chain of steps does, exactly so at the site."""
    if not steps:
        return [0, 0, 0]
    move = Transformer.from_pipeline(" step ".join(["proj=pipeline", *steps])).transform
    origin = move(0, 0, 0)
    x, y, z = (
        [(moved - start) / PROBE_M for moved, start in zip(move(*probe), origin)]
        for probe in ((PROBE_M, 0, 0), (0, PROBE_M, 0), (0, 0, PROBE_M))
    )
    scale = (x[0] + y[1] + z[2]) / 3
    rx, ry, rz = ((a - b) / 2 / scale for a, b in ((y[2], z[1]), (z[0], x[2]), (x[1], y[0])))
    sx, sy, sz = site
    turned = (sx - rz * sy + ry * sz, rz * sx + sy - rx * sz, -ry * sx + rx * sy + sz)
    translation = [round(to - scale * at, 5) + 0.0 for to, at in zip(move(*site), turned)]
    rest = [round(value, 7) + 0.0 for value in (*(r * ARCSECONDS for r in (rx, ry, rz)), (scale - 1) * 1e6)]
    return translation + rest if any(rest) else translation


def native_angles(crs: CRS, longitude: float, latitude: float) -> tuple[float, float]:
    """Degrees from Greenwich, in a geographic system's own unit and from its own meridian."""
    meridian = crs.prime_meridian.longitude * crs.prime_meridian.unit_conversion_factor
    unit = crs.axis_info[0].unit_conversion_factor
    return (math.radians(longitude) - meridian) / unit, math.radians(latitude) / unit


def shift_of(crs: CRS, operation: Transformer) -> Shift | None:
    if "ballpark" in operation.description.lower():  # PROJ's word for no shift at all.
        return None
    if not set(re.findall(r"proj=(\w+)", operation.definition)) <= SHIFT_STEPS | NEUTRAL_STEPS:
        return None
    steps = [
        step
        for step in operation.definition.split(" step ")
        if SHIFT_STEPS & set(re.findall(r"proj=(\w+)", step))
    ]
    box = operation.area_of_use.bounds
    ellipsoid = f"+a={crs.ellipsoid.semi_major_metre} +b={crs.ellipsoid.semi_minor_metre}"
    site = Transformer.from_pipeline(f"+proj=cart {ellipsoid}").transform(*point_in(box, 0.5, 0.5), 0)
    checks = [
        [*at, *(round(angle, 9) for angle in operation.transform(*native_angles(crs, *at)))]
        for at in (point_in(box, 0.2, 0.8), point_in(box, 0.9, 0.1))
    ]
    chain = operation.description.removesuffix(" (with axis order normalized for visualization)")
    parts = [part for part in chain.split(" + ") if not part.startswith(("axis order", "Conversion"))]
    return Shift(
        " + ".join(parts),
        operation.area_of_use.name.rstrip("."),
        box,
        round(operation.accuracy, 3) if operation.accuracy >= 0 else None,
        helmert_parameters(steps, site),
        checks,
    )


def read_shifts(geographic_code: int) -> list[Shift]:
    """In PROJ's order of preference."""
    crs = CRS.from_epsg(geographic_code)
    with warnings.catch_warnings(action="ignore"):  # About grids, which are left out on purpose.
        group = TransformerGroup(crs, 4326, always_xy=True)
    shifts = (shift_of(crs, operation) for operation in group.transformers)
    return [shift for shift in shifts if shift and shift.name not in BEYOND_HELMERT]
