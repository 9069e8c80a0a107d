"""Writes the catalogue of coordinate systems, and PROJ's check points for its test.

    micromamba create -f scripts/catalogue/environment.yml
    micromamba run -n catalogue python -B scripts/catalogue/generate.py
"""

import json
from collections.abc import Hashable
from multiprocessing import Pool
from pathlib import Path
from typing import Any

import pyproj
from pyproj.database import get_database_metadata

from registry import query, read_areas
from shifts import read_shifts
from systems import figure_of, read_system

CRS_FOLDER = Path(__file__).resolve().parents[2] / "Shared/core/src/crs"
WGS84_DATUM = 6326
# Found by the test that replays the check points.
PROJ4_DISAGREES = {3973, 3974, 3975, 6996, 6997, 9311, 32600, 32700}

# Codes above 32767 are withdrawn duplicates in sexagesimal units.
SYSTEMS = """
    select p.code, g.datum_code, p.deprecated from projected_crs p
      join geodetic_crs g on g.auth_name = p.geodetic_crs_auth_name and g.code = p.geodetic_crs_code
      where p.auth_name = 'EPSG'
    union select code, datum_code, deprecated from geodetic_crs
      where auth_name = 'EPSG' and type like 'geographic%' and code <= 32767
    order by 1"""
GEOGRAPHIC_BY_PREFERENCE = """
    select datum_code, code from geodetic_crs where auth_name = 'EPSG' and type like 'geographic%'
    order by deprecated, type, code"""
COMPOUNDS = """
    select c.code, c.horiz_crs_code, u.conv_factor * iif(a.orientation = 'down', -1, 1)
    from compound_crs c
      join vertical_crs v on v.auth_name = c.vertical_crs_auth_name and v.code = c.vertical_crs_code
      join axis a on a.coordinate_system_auth_name = v.coordinate_system_auth_name
        and a.coordinate_system_code = v.coordinate_system_code
      join unit_of_measure u on u.auth_name = a.uom_auth_name and u.code = a.uom_code
    where c.auth_name = 'EPSG' order by 1"""


class Table(dict[Hashable, int]):
    """Values that many systems share, each kept once and referred to by its place."""

    def __missing__(self, value: Hashable) -> int:
        self[value] = len(self)
        return self[value]


def compact(value: Any) -> Any:
    if isinstance(value, (list, tuple)):
        return [compact(item) for item in value]
    return int(value) if isinstance(value, float) and value.is_integer() else value


def write_tables(path: Path, tables: dict[str, list[Any]]) -> None:
    """One row a line, so that an update reads as a diff."""
    sections = (
        f'"{name}":[\n'
        + ",\n".join(json.dumps(compact(row), ensure_ascii=False, separators=(",", ":")) for row in rows)
        + "\n]"
        for name, rows in tables.items()
    )
    path.write_text("{" + ",\n".join(sections) + "}\n", encoding="utf-8")


def main() -> None:
    area_of = read_areas()
    listed = [row for row in query(SYSTEMS) if row[0] in area_of]
    geographic_of = dict(reversed(query(GEOGRAPHIC_BY_PREFERENCE)))
    datums = sorted({datum for _, datum, _ in listed})
    with Pool() as pool:
        systems = pool.starmap(read_system, [(code, area_of[code]) for code, _, _ in listed], 50)
        shifts = dict(zip(datums, pool.map(read_shifts, [geographic_of[d] for d in datums], 5)))
    shifts[WGS84_DATUM] = []

    areas, projections, units, axes = Table(), Table(), Table(), Table()
    rows, checks, left_out = [], [], []
    for (code, datum, deprecated), system in zip(listed, systems):
        if code in PROJ4_DISAGREES:
            left_out.append([code, "proj4 does not reproduce PROJ's coordinates"])
        elif isinstance(system, str):
            left_out.append([code, system])
        else:
            shared = areas[area_of[code]], projections[system.projection], units[system.unit], axes[system.axes]
            rows.append([code, system.name, system.kind, deprecated, datum, *shared])
            checks += [[code, *system.checks]] if system.checks else []

    kept = {row[0] for row in rows}
    source = [f"EPSG {get_database_metadata('EPSG.VERSION')}, PROJ {pyproj.proj_version_str}"]
    write_tables(
        CRS_FOLDER / "catalogue.generated.json",
        {
            "source": source,
            "systems": rows,
            "compounds": [row for row in query(COMPOUNDS) if row[1] in kept],
            "leftOut": left_out,
            "areas": list(areas),
            "projections": list(projections),
            "units": list(units),
            "axes": list(axes),
            "datums": [[datum, figure_of(geographic_of[datum])] for datum in datums],
            "shifts": [[datum, *shift[:-1]] for datum in datums for shift in shifts[datum]],
        },
    )
    write_tables(
        CRS_FOLDER / "testing/checkPoints.generated.json",
        {
            "source": source,
            "systems": checks,
            "shifts": [[datum, s.name, s.checks] for datum in datums for s in shifts[datum]],
        },
    )
    print(f"{len(rows)} systems written, {len(left_out)} left out")


if __name__ == "__main__":
    main()
