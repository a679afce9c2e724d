"""Local fakes of the outside services: Accela, SMTP, Nominatim and OSRM."""
