FROM python:3.11-slim

ENV PYTHONUNBUFFERED=1 FLASK_APP=wsgi ATTACHMENTS_DIRECTORY=/var/lib/greentag/attachments
WORKDIR /srv/greentag

COPY requirements.txt .
RUN pip install --no-cache-dir -r requirements.txt

COPY app app
COPY migrations migrations
COPY gunicorn.conf.py worker.py wsgi.py ./

RUN useradd --create-home greentag && install -d -o greentag "$ATTACHMENTS_DIRECTORY"
USER greentag

EXPOSE 8000
CMD ["gunicorn", "--bind=0.0.0.0:8000", "wsgi:app"]
