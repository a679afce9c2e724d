"""Flask extension instances. create_app binds them to the application."""

from flask_compress import Compress
from flask_login import LoginManager
from flask_mail import Mail
from flask_migrate import Migrate
from flask_socketio import SocketIO
from flask_sqlalchemy import SQLAlchemy

from app.models.base import Base

compress = Compress()
db = SQLAlchemy(metadata=Base.metadata)
login_manager = LoginManager()
mail = Mail()
migrate = Migrate()
socketio = SocketIO()
