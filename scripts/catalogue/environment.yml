name: catalogue
channels:
  - conda-forge
dependencies:
  - python=3.12
  - pyproj=3.7.2
  - proj=9.8.1
  - sqlite>=3.45
