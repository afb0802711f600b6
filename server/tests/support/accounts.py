import re

EMAIL = "minsu@example.com"


def read_code(engines, email=EMAIL):
    return re.search(r"\d{6}", engines.mailer.last_mail_by_recipient[email].body).group()


async def start_linking(user, email=EMAIL):
    return await user.client.post("/auth/email/start", json={"email": email})


async def verify_code(user, code, email=EMAIL):
    return await user.client.post("/auth/email/verify", json={"email": email, "code": code})


async def link_email(user, engines, email=EMAIL):
    await start_linking(user, email)
    return await verify_code(user, read_code(engines, email), email)
